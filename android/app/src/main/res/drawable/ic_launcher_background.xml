<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#7A4BD6" android:centerColor="#1F72CF" android:endColor="#8558D8" />
</shape>
