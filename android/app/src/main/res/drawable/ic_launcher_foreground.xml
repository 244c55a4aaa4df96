<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from logo.svg by dev/scripts/writeIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <group
        android:translateX="256"
        android:translateY="256">
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="M326 226Q323 211 338 207L376 197Q390 194 396 207C410 240 426 270 456 298C520 356 562 422 586 492C597 523 616 536 648 543C696 554 730 586 745 626L866 622Q880 624 868 632L745 678C722 758 650 808 562 808C424 808 320 696 320 548C320 440 350 340 326 226Z M731 650C706 626 678 612 642 612C596 612 558 598 522 568C538 636 588 680 654 680C686 680 712 668 731 650Z M662 631A15 15 0 1 1 662 661A15 15 0 1 1 662 631Z M384 330C356 460 378 600 484 668C410 580 386 464 384 330Z M426 366C422 446 438 516 482 570C462 504 446 434 426 366Z" />
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="M198 232A32 32 0 0 1 262 232V792A32 32 0 0 1 198 792Z" />
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="M340 532L250 466V436L346 498Z M346 618L250 668V698L364 646Z" />
    </group>
</vector>
