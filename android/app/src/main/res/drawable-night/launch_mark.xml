<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="136dp" android:height="136dp" android:viewportWidth="136" android:viewportHeight="136">
  <group android:scaleX="0.8000" android:scaleY="0.8000" android:translateX="0" android:translateY="15.20">
    <path android:pathData="M24 20V6a6 6 0 0 1 6-6h16a6 6 0 0 1 6 6v14z" android:fillColor="#F9FAFB"/>
    <path android:pathData="M118 20V6a6 6 0 0 1 6-6h16a6 6 0 0 1 6 6v14z" android:fillColor="#DC2626"/>
    <path android:pathData="M0 40h170v74a18 18 0 0 1-18 18H18a18 18 0 0 1-18-18z" android:fillColor="#0F766E"/>
    <path android:pathData="M0 42v-8a18 18 0 0 1 18-18h134a18 18 0 0 1 18 18v8z" android:fillColor="#075D56"/>
    <path android:pathData="M26 88h30l20 22 34-44h34" android:strokeColor="#FFFFFF" android:strokeWidth="10" android:strokeLineCap="round" android:strokeLineJoin="round"/>
  </group>
</vector>
