<!-- Written by scripts/drawIcons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp"
  android:viewportWidth="108" android:viewportHeight="108">
  <group android:translateX="0" android:translateY="0">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M53,44H41C35.5,48 32,53.5 32,60C32,72 41,81 53,82zM55,44H67C72.5,48 76,53.5 76,60C76,72 67,81 55,82zM42.75,52a3.25,3.25 0 1 0 6.5,0a3.25,3.25 0 1 0 -6.5,0zM58.75,52a3.25,3.25 0 1 0 6.5,0a3.25,3.25 0 1 0 -6.5,0zM36,62a4,4 0 1 0 8,0a4,4 0 1 0 -8,0zM64,62a4,4 0 1 0 8,0a4,4 0 1 0 -8,0zM43.25,72a3.25,3.25 0 1 0 6.5,0a3.25,3.25 0 1 0 -6.5,0zM58.25,72a3.25,3.25 0 1 0 6.5,0a3.25,3.25 0 1 0 -6.5,0zM42.5,42A11.7,11.7 0 0 1 65.5,42z" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="2.5" android:strokeLineCap="round" android:pathData="M50,34Q48.5,28 44,26.5M58,34Q59.5,28 64,26.5" />
  </group>
</vector>
