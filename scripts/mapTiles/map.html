<!doctype html>
<meta charset="utf-8" />
<title>Map renderer</title>
<style>
  @font-face {
    font-family: Inter;
    src: url('/src/assets/fonts/Inter-Medium.otf');
  }
  body {
    height: 100vh;
    margin: 0;
    overflow: hidden;
  }
</style>
<script type="module">
  import { Map } from '/node_modules/maplibre-gl/dist/maplibre-gl.mjs';

  window.drawMap = async options => {
    const map = new Map({
      ...options,
      container: document.body,
      attributionControl: false,
      fadeDuration: 0,
      interactive: false,
    });
    await new Promise((resolve, reject) => {
      map.once('idle', resolve);
      map.once('error', event => reject(event.error));
    });
  };
</script>
