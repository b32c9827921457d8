<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_idle_background"
    android:paddingHorizontal="16dp">

    <TextView
        style="@style/WidgetText"
        android:layout_gravity="center"
        android:drawableStart="@drawable/ic_notification"
        android:drawablePadding="12dp"
        android:gravity="center_vertical"
        android:text="@string/start_drive"
        android:textColor="@color/white"
        android:textSize="17sp"
        android:textStyle="bold" />
</FrameLayout>
