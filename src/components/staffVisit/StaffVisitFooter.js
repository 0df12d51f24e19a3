import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShareExportMutation } from '../../api/services/exports';
import useSheetSelection from '../../hooks/useSheetSelection';
import { findMainAction } from '../../utils/frontDesk';
import useIsVisitToday from '../frontDesk/useIsVisitToday';
import {
  BottomSheet,
  Button,
  Column,
  EqualColumns,
  ListRow,
  RejectionNotice,
} from '../ui';

const ICONS_BY_FORMAT = { pdf: 'file-pdf-box', fhir: 'code-json' };

/** Message and Export. Export is the screen's filled button when the visit has no main action. */
const StaffVisitFooter = ({ appointment }) => {
  const { t } = useTranslation('frontDesk');
  const navigation = useNavigation();
  const { id: appointmentId, patientId } = appointment;
  const exportMutation = useShareExportMutation(appointmentId);
  const formatSheet = useSheetSelection(exportMutation.mutate);
  const mainAction = findMainAction(appointment, useIsVisitToday(appointment));

  return (
    <>
      <RejectionNotice error={exportMutation.error} />
      <EqualColumns>
        <Button
          label={t('actions.message')}
          icon="message-text-outline"
          variant="outline"
          onPress={() =>
            navigation.navigate('Compose', { patientId, appointmentId })
          }
        />
        <Button
          label={t('actions.export')}
          icon="export-variant"
          variant={mainAction ? 'outline' : 'primary'}
          isBusy={exportMutation.isPending}
          onPress={formatSheet.open}
        />
      </EqualColumns>
      <BottomSheet title={t('export.title')} {...formatSheet.sheetProps}>
        <Column>
          {Object.entries(ICONS_BY_FORMAT).map(([format, icon]) => (
            <ListRow
              key={format}
              icon={icon}
              title={t(`export.${format}.title`)}
              subtitle={t(`export.${format}.subtitle`)}
              onPress={() => formatSheet.select(format)}
            />
          ))}
        </Column>
      </BottomSheet>
    </>
  );
};

export default StaffVisitFooter;
