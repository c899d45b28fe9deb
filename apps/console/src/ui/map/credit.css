/* At its usual size, the credit would cover a quarter of a small map. */
.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  padding-block: 2px 1px;
  background: #ffffffd9;
  color: #101714;
  font-size: 10px;
  line-height: 1.3;
}
