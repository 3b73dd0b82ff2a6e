<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Placard</title>
  <p>You can close this window.</p>
  <script>
    new BroadcastChannel('auth-callback').postMessage(location.href)
    window.close()
  </script>
</html>
