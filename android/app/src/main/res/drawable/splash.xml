<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/background" />
  <item
    android:width="240dp"
    android:height="240dp"
    android:drawable="@drawable/ladybird"
    android:gravity="center" />
</layer-list>
