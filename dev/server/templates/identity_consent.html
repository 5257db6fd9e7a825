<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Fake {{ provider }} sign-in</title>
<form method="post" style="display:grid;gap:16px;max-width:360px;margin:32px auto;font:16px system-ui">
  <h1>Fake {{ provider }} sign-in</h1>
  <p>Google vouches for gmail.com addresses only; Apple for any.</p>
  <label>Name <input name="name" value="Maha Al Qahtani"></label>
  <label>Email <input name="email" value="maha@gmail.com"></label>
  <label><input name="omits_email" type="checkbox" value="true"> Leave the address out of the token</label>
  <button>Continue</button>
  <button name="is_cancelled" value="true">Cancel</button>
</form>
</html>
