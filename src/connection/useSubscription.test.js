import { renderHook } from '@testing-library/react-native';

import { ServicesContext } from '../services/ServicesContext';
import { useSubscription } from './useSubscription';

const SERVICES = { logger: { logError() {} } };

function ServicesProvider({ children }) {
  return <ServicesContext value={SERVICES}>{children}</ServicesContext>;
}

function renderSubscription(initialParameters) {
  const subscribe = jest.fn(() => () => {});
  const { rerender } = renderHook(({ parameters }) => useSubscription(subscribe, parameters, () => {}), {
    initialProps: { parameters: initialParameters },
    wrapper: ServicesProvider,
  });
  return {
    setParameters: parameters => rerender({ parameters }),
    getSubscribedParameters: () => subscribe.mock.calls.map(([parameters]) => parameters),
  };
}

test('passes any parameters to the subscription', () => {
  const { getSubscribedParameters } = renderSubscription({ pollId: 'poll1', statuses: ['open'] });

  expect(getSubscribedParameters()).toEqual([{ pollId: 'poll1', statuses: ['open'] }]);
});

test('subscribes again only when the value of a parameter changes', () => {
  const { setParameters, getSubscribedParameters } = renderSubscription({ pollId: 'poll1' });

  setParameters({ pollId: 'poll1' });
  setParameters({ pollId: 'poll2' });

  expect(getSubscribedParameters()).toEqual([{ pollId: 'poll1' }, { pollId: 'poll2' }]);
});

test('does not subscribe while the parameters are null', () => {
  const { getSubscribedParameters } = renderSubscription(null);

  expect(getSubscribedParameters()).toEqual([]);
});
