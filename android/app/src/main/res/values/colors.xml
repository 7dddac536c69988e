<!-- Written by `npm run icons`. -->
<resources>
    <color name="ic_launcher_background">#1A7A38</color>
    <color name="page">#F5F7FA</color>
    <color name="accent">#1A7A38</color>
</resources>
