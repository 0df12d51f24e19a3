import { Fragment, useState } from 'react';
import { useStore } from 'zustand';
import ScriptedMessageButtons from './ScriptedMessageButtons';

const ACTIONS_BY_CATEGORY = {
  precheckin: { precheckin: 'Pre check-in', directions: 'Directions' },
  barcode: { barcode: 'Show barcode', directions: 'Directions' },
  visit: { visit: 'View visit' },
};

const PushSection = ({ device, restartApp }) => {
  const { notifications, badgeCount } = useStore(device.store);
  const [isColdStart, setIsColdStart] = useState(false);

  const openNotification = ({ messageId, appointmentId }, action) => {
    if (isColdStart) {
      device.store.setState({
        launchEvent: { messageId, appointmentId, action },
      });
      restartApp();
    } else {
      device.tapNotification({ messageId, appointmentId }, action);
    }
  };

  return (
    <section>
      <h2>Pushes</h2>
      <div className="row">
        Icon badge <code>{badgeCount}</code>
      </div>
      <ScriptedMessageButtons device={device} />
      <label>
        Open from a cold start
        <input
          type="checkbox"
          checked={isColdStart}
          onChange={event => setIsColdStart(event.target.checked)}
        />
      </label>
      {notifications.length === 0 && <p>No notifications.</p>}
      {notifications.map(payload => (
        <Fragment key={payload.messageId}>
          <p>
            {payload.aps.alert.title}: {payload.aps.alert.body}
          </p>
          <div className="buttons">
            <button onClick={() => openNotification(payload, null)}>
              Open
            </button>
            {Object.entries(
              ACTIONS_BY_CATEGORY[payload.aps.category] ?? {},
            ).map(([action, label]) => (
              <button
                key={action}
                onClick={() => openNotification(payload, action)}
              >
                {label}
              </button>
            ))}
          </div>
        </Fragment>
      ))}
    </section>
  );
};

export default PushSection;
