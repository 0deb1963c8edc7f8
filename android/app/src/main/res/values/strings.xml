<resources>
  <string name="app_name">Insect Encyclopedia</string>
</resources>
