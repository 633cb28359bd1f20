import { Note } from '../../../components/Note';

export function SafetyNotice() {
  return <Note justify="center" icon="steering" message="Never use the app while driving." />;
}
