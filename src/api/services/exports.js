import { usePlatform } from '../../platform/PlatformContext';
import { runSystemDialog } from '../../store/lockStore';
import { useSessionUser } from '../../store/sessionStore';
import { FILE_TRANSFER_TIMEOUT_MS } from '../client';
import useApiMutation from '../useApiMutation';

const FILE_NAME_PATTERN = /filename="?([^";]+)/;

/** An axios response transformer. An error's body is left for the client to read. */
const readAttachment = (content, headers, status) =>
  status === 200
    ? {
        content,
        mimeType: headers['content-type'].split(';')[0],
        fileName: headers['content-disposition'].match(FILE_NAME_PATTERN)[1],
      }
    : content;

/** Downloads a visit and opens the share sheet. Variables: 'pdf', or for staff also 'fhir'. */
export const useShareExportMutation = appointmentId => {
  const { sharing } = usePlatform();
  const pathPrefix = useSessionUser()?.role === 'staff' ? '/staff' : '';

  return useApiMutation({
    buildRequest: format => ({
      method: 'GET',
      url: `${pathPrefix}/appointments/${appointmentId}/${format}`,
      timeout: FILE_TRANSFER_TIMEOUT_MS,
      responseType: 'blob',
      transformResponse: readAttachment,
    }),
    onSuccess: file => runSystemDialog(() => sharing.shareFile(file)),
  });
};
