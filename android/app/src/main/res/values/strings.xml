<resources>
    <string name="app_name">CheckAhead</string>
    <string name="notification_channel_name">Reminders and messages</string>
    <string name="notification_channel_description">Visit reminders, changes to your visits and messages from your clinic</string>
    <string name="notification_action_precheckin">Pre check-in</string>
    <string name="notification_action_barcode">Show barcode</string>
    <string name="notification_action_directions">Directions</string>
    <string name="notification_action_visit">View visit</string>
</resources>
