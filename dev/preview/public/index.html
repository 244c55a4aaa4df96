<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nuthatch preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/device.css" />
    <link rel="stylesheet" href="/preview/panel.css" />
  </head>
  <body>
    <div id="app"></div>
    <div id="system"></div>
    <script type="module">
      const script = document.createElement('script');
      script.src =
        '/dev/preview/index.bundle?platform=web&minify=false&dev=false';
      script.onerror = async () => {
        const {message} = await (await fetch(script.src)).json();
        document.body.innerHTML = '<pre></pre>';
        document.body.firstChild.textContent = message;
        throw new Error(`The bundle failed to build: ${message}`);
      };
      document.body.append(script);
    </script>
  </body>
</html>
