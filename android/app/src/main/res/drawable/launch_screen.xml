<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/launch_page" />
    <item
        android:width="136dp"
        android:height="136dp"
        android:drawable="@drawable/launch_mark"
        android:gravity="center" />
</layer-list>
