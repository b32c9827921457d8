<shape xmlns:android="http://schemas.android.com/apk/res/android" android:shape="oval">
    <solid android:color="@color/white" />
    <stroke android:width="5dp" android:color="@color/red" />
</shape>
