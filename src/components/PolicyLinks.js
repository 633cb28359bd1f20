import { listPolicyLinks } from '@courtfolk/functions/domain';

import { useServices } from '../services/ServicesContext';
import { TextButton } from './Button';
import { Row } from './Row';
import { showErrorToast } from './toasts';

/** Opens the privacy policy, the terms and the support page in the browser. */
export function PolicyLinks() {
  const { linkService, webBaseUrl } = useServices();

  function openPage(url) {
    linkService.openWebPage(url).catch(() => showErrorToast("Couldn't open your browser."));
  }

  return (
    <Row justify="center" gap="lg">
      {listPolicyLinks(webBaseUrl).map(({ label, url }) => (
        <TextButton key={url} role="link" label={label} onPress={() => openPage(url)} />
      ))}
    </Row>
  );
}
