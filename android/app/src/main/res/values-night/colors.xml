<resources>
    <color name="page">#121029</color>
    <color name="accent">#74B9FF</color>
    <color name="dose">#BFA2FF</color>
</resources>
