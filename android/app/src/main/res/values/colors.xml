<resources>
  <color name="ember">#FC6C14</color>
</resources>
