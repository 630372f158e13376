<resources>
    <color name="page">#F7F6FB</color>
    <color name="accent">#1468C0</color>
    <color name="dose">#6F42CF</color>
</resources>
