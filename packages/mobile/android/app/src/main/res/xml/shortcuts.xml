<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_start"
        android:shortcutId="startDrive"
        android:shortcutLongLabel="@string/start_drive"
        android:shortcutShortLabel="@string/start_drive_short">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="highbeam://drive/start"
            android:targetClass="app.highbeam.MainActivity"
            android:targetPackage="app.highbeam" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_stop"
        android:shortcutId="stopDrive"
        android:shortcutLongLabel="@string/stop_drive"
        android:shortcutShortLabel="@string/stop_drive_short">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="highbeam://drive/stop"
            android:targetClass="app.highbeam.MainActivity"
            android:targetPackage="app.highbeam" />
    </shortcut>
</shortcuts>
