<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/background" />
  <foreground android:drawable="@drawable/ladybird" />
  <monochrome android:drawable="@drawable/ladybird_plain" />
</adaptive-icon>
