<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
  <path
      android:pathData="M28,16h40a18,18 0,0 1,18 18v36a18,18 0,0 1,-18 18h-40a18,18 0,0 1,-18 -18v-36a18,18 0,0 1,18 -18zM32,7v14M64,7v14M34,40v30M48,40v30M62,40v30M24,63l48,-16"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="7" />
</vector>
