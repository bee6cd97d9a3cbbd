name: 'Light: Reflection and Refraction'
class: 10
examUnits: []
streams: [Foundation]
topics:
  - key: mirrors
    name: Reflection and mirrors
    remedy: |-
      Most wrong answers come from putting distances into the mirror formula without signs. A real object's distance and a concave mirror's focal length are both negative. Draw a quick ray diagram to check whether the image should be real or virtual.
  - key: lenses
    name: Refraction and lenses
    remedy: |-
      Students use the mirror formula for a lens, or find power from a focal length in centimetres. The lens formula has a minus sign, and power needs metres. A higher refractive index means slower light, so check that your speed is below that in vacuum.
note: |-
  ### Mirrors

  A **concave** mirror converges light. It forms a real, inverted image of an object beyond its focus, and an enlarged virtual image of one inside its focus. A **convex** mirror always gives a small, erect, virtual image and a wide field of view.

  ### Refraction

  Light changes speed when it enters another medium. A slanting ray bends **towards the normal** on entering an optically denser medium, and away from it on leaving.

  ### Lenses

  A **convex** lens converges light and has positive power. A **concave** lens diverges light, has negative power and always gives a small, erect, virtual image.

  ### Signs

  Measure from the pole or optical centre, taking the direction of the incident light as positive. The object distance is negative. Focal length is negative for a concave mirror or lens. Negative magnification means an inverted image.
formulas:
  - key: focal-length-of-a-mirror
    name: Focal length of a mirror
    expression: '$$f=\frac R2$$'
    note: '$R$ is the radius of curvature of a spherical mirror of small aperture.'
  - key: mirror-formula
    name: Mirror formula
    expression: '$$\frac1v+\frac1u=\frac1f$$'
    note: '$u$, $v$ and $f$ are the signed object distance, image distance and focal length.'
  - key: magnification-by-a-mirror
    name: Magnification by a mirror
    expression: '$$m=-\frac vu$$'
    note: 'The ratio of image height to object height. For a lens, $m=v/u$.'
  - key: refractive-index
    name: Refractive index
    expression: '$$n=\frac cv$$'
    note: '$c$ is the speed of light in vacuum and $v$ its speed in the medium.'
  - key: snells-law
    name: Snell's law
    expression: '$$n_1\sin i=n_2\sin r$$'
    note: 'The angles $i$ in medium 1 and $r$ in medium 2 are measured from the normal.'
  - key: lens-formula
    name: Lens formula
    expression: '$$\frac1v-\frac1u=\frac1f$$'
    note: 'For a thin lens, with signed distances from the optical centre.'
  - key: power-of-a-lens
    name: Power of a lens
    expression: '$$P=\frac1f$$'
    note: '$P$ is in dioptres when the focal length $f$ is in metres.'
questions:
  - key: focus-from-radius
    topic: mirrors
    type: single
    difficulty: 1
    mode: foundation
    stem: |-
      A concave mirror has a radius of curvature of 36 cm. How far from the mirror does it focus sunlight?
    options:
      - '9 cm'
      - '18 cm'
      - '36 cm'
      - '72 cm'
    answer: 'B'
    solution: |-
      Parallel rays meet at the focus, which is at half the radius of curvature: 18 cm.
  - key: speed-in-liquid
    topic: lenses
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      Light travels at $3\times10^8$ m/s in vacuum. Its speed in a liquid of refractive index 1.25 is
    options:
      - '$3.0\times10^8$ m/s'
      - '$2.4\times10^8$ m/s'
      - '$3.75\times10^8$ m/s'
      - '$1.75\times10^8$ m/s'
    answer: 'B'
    solution: |-
      $v=c/n=2.4\times10^8$ m/s. Multiplying by the index would give a speed greater than that in vacuum.
  - key: lens-from-power
    topic: lenses
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      A spectacle lens has a power of $-1.25$ D. It is a
    options:
      - 'convex lens of focal length 125 cm'
      - 'concave lens of focal length 125 cm'
      - 'concave lens of focal length 80 cm'
      - 'convex lens of focal length 80 cm'
    answer: 'C'
    solution: |-
      $f=1/P=-0.8$ m. The magnitude is 80 cm, and the negative sign means a concave lens.
  - key: candle-and-mirror
    topic: mirrors
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      A candle stands 18 cm in front of a concave mirror of focal length 12 cm. Its image forms
    options:
      - '36 cm behind the mirror'
      - '7.2 cm behind the mirror'
      - '7.2 cm in front of the mirror'
      - '36 cm in front of the mirror'
    answer: 'D'
    solution: |-
      With $u=-18$ and $f=-12$, $\frac1v=-\frac1{12}+\frac1{18}=-\frac1{36}$. The negative sign puts the image 36 cm in front of the mirror.
  - key: image-on-screen
    topic: lenses
    type: single
    difficulty: 3
    mode: foundation
    stem: |-
      A lens 16 cm from a lamp forms a sharp image on a screen. The image is three times as tall as the lamp. The focal length of the lens is
    options:
      - '12 cm'
      - '24 cm'
      - '48 cm'
      - '4 cm'
    answer: 'A'
    solution: |-
      An image on a screen is real and inverted, so $m=-3$ and $v=48$ cm. Then $\frac1f=\frac1{48}+\frac1{16}=\frac1{12}$.

      Taking the image as erect gives 24 cm.
