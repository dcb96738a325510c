<!-- From DARK_PALETTE in src/ui/tokens.ts, on the black page that Wear OS requires. -->
<resources>
  <color name="page">#000000</color>
  <color name="raised">#272D35</color>
  <color name="text">#E4E8ED</color>
  <color name="primary">#8CCDFF</color>
  <color name="on_primary">#00344C</color>
</resources>
