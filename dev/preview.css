@font-face {
  font-family: 'Inter-Medium';
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'BarlowCondensed-SemiBold';
  src: url('../assets/fonts/BarlowCondensed-SemiBold.ttf');
}

@font-face {
  font-family: 'BarlowCondensed-Bold';
  src: url('../assets/fonts/BarlowCondensed-Bold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  height: 100%;
  overflow: clip;
  user-select: none;
}

nav {
  display: none;
}

/* A desktop window shows the app at phone size. Phone and tablet windows are filled. */
@media (min-width: 1200px) and (pointer: fine) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 56px;
    background: #c9cdd8;
  }

  #root {
    width: 390px;
    height: min(844px, 100% - 24px);
    border-radius: 28px;
    box-shadow: 0 20px 60px rgb(13 18 32 / 30%);
  }

  nav {
    display: grid;
    gap: 8px;
    color: #0d1220;
    font-family: Inter-SemiBold, sans-serif;
  }

  nav h1 {
    font:
      20px Inter-Bold,
      sans-serif;
  }

  nav a {
    display: grid;
    padding: 12px 16px;
    border-radius: 14px;
    background: #f1f3f7;
    color: inherit;
    text-decoration: none;
  }

  nav small {
    color: #525b70;
    font-family: Inter-Medium, sans-serif;
  }
}
