body,
figure {
  margin: 0;
}

main {
  display: grid;
  grid-template-columns: repeat(var(--column-count), auto);
  gap: 16px 24px;
  width: max-content;
  font-family: Outfit, sans-serif;
}

figcaption {
  margin-bottom: 10px;
  color: white;
  font-size: 20px;
  white-space: nowrap;
}

.phone {
  position: relative;
  overflow: hidden;
  border-radius: 44px;
}

.phone img {
  display: block;
  width: 100%;
}

.status-bar {
  position: absolute;
  inset: 17px 32px auto 40px;
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.home-bar {
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
}

.contact-sheet {
  padding: 28px;
  background: #7f857a;
}

.readme-strip {
  padding: 2px;
}

.readme-strip figcaption {
  display: none;
}

/* Separates a light screen from a white page. */
.readme-strip .phone {
  outline: 2px solid #c5c9bf;
}
