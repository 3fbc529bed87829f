<!doctype html>
<title>Signed in</title>
