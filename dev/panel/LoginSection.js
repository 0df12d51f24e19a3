import logins from '../logins.json';

const ACCOUNT_LABELS = {
  patient: 'Patient',
  staff: 'Staff',
  otherClinicStaff: 'Other clinic',
};

const LoginSection = () => (
  <section>
    <h2>Demo logins</h2>
    {Object.entries(ACCOUNT_LABELS).map(([key, label]) => (
      <div key={key} className="row">
        {label}
        <span>
          <code>{logins[key].username}</code>
          <code>{logins[key].password}</code>
        </span>
      </div>
    ))}
    <div className="row">
      Invite code <code>{logins.inviteCode}</code>
    </div>
    {/* Without noopener, the new tab would start with a copy of this device's storage. */}
    <button onClick={() => window.open('/', '_blank', 'noopener')}>
      Open another device
    </button>
  </section>
);

export default LoginSection;
