import { useState } from 'react';

const LABELS_BY_PATH = {
  '/dev/messages': 'Send a message',
  '/dev/reminders': 'Send a reminder',
};

/** Has the development server message the patient on `device`. Returns a failure's text, or ''. */
const requestScriptedMessage = async ({ platform }, path) => {
  const session = JSON.parse(await platform.secureStorage.getItem('session'));
  if (session?.user.role !== 'patient') {
    return 'Sign in as a patient on this device first.';
  }
  try {
    const response = await fetch(`${platform.apiUrl}${path}`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${session.token}` },
    });
    return response.ok ? '' : (await response.json()).message;
  } catch {
    return 'The API is not running.';
  }
};

const ScriptedMessageButtons = ({ device }) => {
  const [status, setStatus] = useState('');

  return (
    <>
      <div className="buttons">
        {Object.entries(LABELS_BY_PATH).map(([path, label]) => (
          <button
            key={path}
            onClick={() => requestScriptedMessage(device, path).then(setStatus)}
          >
            {label}
          </button>
        ))}
      </div>
      {status && <p>{status}</p>}
    </>
  );
};

export default ScriptedMessageButtons;
