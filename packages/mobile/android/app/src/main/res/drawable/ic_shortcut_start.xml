<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="@color/brand" android:pathData="M2,24 a22,22 0 1,0 44,0 a22,22 0 1,0 -44,0" />
    <path android:fillColor="@color/white" android:pathData="M19,15 L34,24 L19,33 Z" />
</vector>
