<resources>
  <color name="background">#121212</color>
  <color name="ink">#F6F6F6</color>
</resources>
