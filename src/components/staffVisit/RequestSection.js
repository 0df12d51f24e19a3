import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import DeclineRequestSheet from '../requestQueue/DeclineRequestSheet';
import RequestDecision from '../requestQueue/RequestDecision';
import useRequestDecision from '../requestQueue/useRequestDecision';
import { Card, RejectionNotice } from '../ui';

/** Confirms or declines a request. Its sheet and last rejection stay after the status changes. */
const RequestSection = ({ appointment }) => {
  const { getDecisionProps, declineSheetProps } = useRequestDecision();
  const decisionProps = getDecisionProps(appointment);

  return (
    <>
      {appointment.allowedActions.includes('confirm') ? (
        <Card style={styles.card}>
          <RequestDecision {...decisionProps} />
        </Card>
      ) : (
        <RejectionNotice error={decisionProps.error} />
      )}
      <DeclineRequestSheet {...declineSheetProps} />
    </>
  );
};

const styles = StyleSheet.create({ card: { paddingTop: spacing.xs } });

export default RequestSection;
