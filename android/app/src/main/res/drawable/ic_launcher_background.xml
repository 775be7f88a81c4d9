<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108" xmlns:aapt="http://schemas.android.com/aapt">
  <path android:pathData="M0 0h108v108H0z">
    <aapt:attr name="android:fillColor">
      <gradient android:type="linear" android:startX="0" android:startY="108" android:endX="108" android:endY="0" android:startColor="#CCFBF1" android:endColor="#ECFDF5"/>
    </aapt:attr>
  </path>
</vector>
