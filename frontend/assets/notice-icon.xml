<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="72" android:viewportHeight="72">
  <group android:translateX="-12" android:translateY="-9">
    <path android:strokeColor="#FFFFFF" android:strokeWidth="4"
      android:pathData="M43,19.5a5,5 0 1,0 10,0a5,5 0 1,0 -10,0z" />
    <path android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="4" android:strokeLineJoin="round"
      android:pathData="M29,37l15,-11h8l15,11zM35,71h26l-4,5H39zM33,38l4.5,32M63,38l-4.5,32" />
    <path android:fillColor="#FFFFFF"
      android:pathData="M48,44.5c1,4.5 6.2,7.3 6.2,12.5a6.2,6.2 0 0,1 -12.4,0c0,-5 4.8,-7 6.2,-12.5z" />
  </group>
</vector>
