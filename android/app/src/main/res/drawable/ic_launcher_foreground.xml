<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:scaleX="0.2824" android:scaleY="0.2824" android:translateX="30" android:translateY="35.36">
    <path android:pathData="M24 20V6a6 6 0 0 1 6-6h16a6 6 0 0 1 6 6v14z" android:fillColor="#111827"/>
    <path android:pathData="M118 20V6a6 6 0 0 1 6-6h16a6 6 0 0 1 6 6v14z" android:fillColor="#DC2626"/>
    <path android:pathData="M0 40h170v74a18 18 0 0 1-18 18H18a18 18 0 0 1-18-18z" android:fillColor="#0F766E"/>
    <path android:pathData="M0 42v-8a18 18 0 0 1 18-18h134a18 18 0 0 1 18 18v8z" android:fillColor="#075D56"/>
    <path android:pathData="M26 88h30l20 22 34-44h34" android:strokeColor="#FFFFFF" android:strokeWidth="10" android:strokeLineCap="round" android:strokeLineJoin="round"/>
    <path android:pathData="M31 29h14M125 29h14M132 22v14" android:strokeColor="#FFFFFF" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round"/>
  </group>
</vector>
