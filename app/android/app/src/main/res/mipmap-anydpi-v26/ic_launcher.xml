<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground android:drawable="@drawable/milk_can" />
    <monochrome android:drawable="@drawable/milk_can" />
</adaptive-icon>
