<resources>
    <color name="bootsplash_background">#10375c</color>
</resources>
