<!-- A map pin with a Wi-Fi signal cut out of it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd"
        android:pathData="M54,84C54,84 33,63 33,47a21,21 0 0 1 42,0C75,63 54,84 54,84Z M54,52a3.4,3.4 0 1 0 0,6.8a3.4,3.4 0 1 0 0,-6.8Z M45.2,47.2a12.4,12.4 0 0 1 17.6,0l-2.9,2.9a8.3,8.3 0 0 0 -11.8,0Z M39.8,41.8a20,20 0 0 1 28.4,0l-2.9,2.9a15.9,15.9 0 0 0 -22.6,0Z" />
</vector>
