<!doctype html>
<title>Lets a test write to storage before the app starts</title>
