<resources>
    <string name="app_name">Highbeam</string>
    <string name="start_drive">Start drive mode</string>
    <string name="start_drive_short">Start drive</string>
    <string name="stop_drive">Stop drive mode</string>
    <string name="stop_drive_short">Stop drive</string>
    <string name="status_green">Clear</string>
    <string name="status_amber">Ahead</string>
    <string name="status_red">Slow down</string>
    <string name="widget_name">Next camera</string>
    <string name="widget_description">Your speed, and the distance and limit of the next camera.</string>
    <string name="widget_limit_description">Limit %1$s</string>
</resources>
