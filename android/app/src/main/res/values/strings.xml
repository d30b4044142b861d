<resources>
  <string name="app_name">Emberlark</string>
</resources>
