<?xml version="1.0" encoding="utf-8"?>
<!-- A release has no network access. A debug build keeps INTERNET so that it can reach Metro. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
