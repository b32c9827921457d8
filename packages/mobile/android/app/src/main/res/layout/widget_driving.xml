<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_driving_background"
    android:baselineAligned="false"
    android:gravity="center_vertical"
    android:orientation="horizontal"
    android:paddingHorizontal="16dp">

    <LinearLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:gravity="center_horizontal"
        android:minWidth="56dp"
        android:orientation="vertical">

        <TextView
            android:id="@+id/widget_speed"
            style="@style/WidgetText"
            android:textSize="32sp"
            android:textStyle="bold" />

        <TextView
            android:id="@+id/widget_unit"
            style="@style/WidgetText"
            android:textColor="@color/text_secondary"
            android:textSize="12sp" />
    </LinearLayout>

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_marginHorizontal="12dp"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView
            android:id="@+id/widget_status"
            style="@style/WidgetText"
            android:paddingHorizontal="6dp"
            android:paddingVertical="1dp"
            android:textSize="12sp"
            android:textStyle="bold" />

        <TextView
            android:id="@+id/widget_distance"
            style="@style/WidgetText"
            android:textSize="18sp"
            android:textStyle="bold" />

        <TextView
            android:id="@+id/widget_headline"
            style="@style/WidgetText"
            android:textSize="13sp" />
    </LinearLayout>

    <!-- The text size is in dp because the sign does not grow with the font scale. -->
    <TextView
        android:id="@+id/widget_limit"
        style="@style/WidgetText"
        android:layout_width="48dp"
        android:layout_height="48dp"
        android:background="@drawable/widget_limit_sign"
        android:gravity="center"
        android:textColor="@color/ink"
        android:textSize="17dp"
        android:textStyle="bold" />
</LinearLayout>
