import { listPolicyLinks } from '@courtfolk/functions/domain';

import { TextButton } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { showErrorToast } from '../../../components/toasts';
import { useServices } from '../../../services/ServicesContext';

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
