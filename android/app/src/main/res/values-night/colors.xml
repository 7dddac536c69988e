<!-- Written by `npm run icons`. -->
<resources>
    <color name="page">#0B1220</color>
    <color name="accent">#34C759</color>
</resources>
