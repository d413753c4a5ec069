<?xml version="1.0" encoding="utf-8"?>
<!--
  Only JavaScript names the backup sound, so resource shrinking would remove it.
  This file is not keep.xml because Expo generates a file of that name for the Metro assets.
-->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@raw/backup_alarm_android" />
