<resources>
  <string name="app_name" translatable="false">Nitpick</string>
</resources>
