import Notice from './Notice';

/** Shows the server's message for a 4xx `error`. useApiMutation shows other failures as toasts. */
const RejectionNotice = ({ error }) =>
  error?.kind === 'rejected' ? (
    <Notice tone="danger" message={error.message} />
  ) : null;

export default RejectionNotice;
