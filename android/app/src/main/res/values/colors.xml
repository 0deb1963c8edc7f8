<resources>
  <color name="background">#FFFFFF</color>
  <color name="ink">#222222</color>
  <color name="coral">#FF7F50</color>
</resources>
