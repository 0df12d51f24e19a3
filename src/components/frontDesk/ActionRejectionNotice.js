import { formatShortName } from '../../utils/names';
import { Notice } from '../ui';

/** Names the patient, because the rejected visit's card may have left the list. */
const ActionRejectionNotice = ({ patient, message, onDismiss }) => (
  <Notice
    tone="danger"
    title={formatShortName(patient)}
    message={message}
    onDismiss={onDismiss}
  />
);

export default ActionRejectionNotice;
