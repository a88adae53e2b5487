.bar {
  position: sticky;
  top: 0;
  z-index: 2;
  justify-content: center;
  padding: 8px 16px;
  font-weight: 600;
}
