import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { useIsCompactLayout } from '../../../hooks/accessibilityHooks';

export function GroupsFooter({ isStacked }) {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const hasIcons = isStacked || !isCompact;
  const createProps = {
    label: 'Create group',
    icon: hasIcons && 'plus',
    onPress: () => navigation.navigate('CreateGroup'),
  };
  const joinProps = {
    label: 'Join with code',
    icon: hasIcons && 'ticket-confirmation-outline',
    variant: 'secondary',
    onPress: () => navigation.navigate('JoinGroup'),
  };

  return isStacked ? (
    <>
      <Button {...createProps} />
      <Button {...joinProps} />
    </>
  ) : (
    <Row isWrapping>
      <Button isFlexible {...joinProps} />
      <Button isFlexible variant="secondary" {...createProps} />
    </Row>
  );
}
