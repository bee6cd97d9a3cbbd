<resources>
    <color name="ink">#1A1A2E</color>
</resources>
