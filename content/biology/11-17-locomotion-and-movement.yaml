name: Locomotion and Movement
class: 11
examUnits: [Human physiology]
streams: [NEET, MHTCET]
topics:
  - key: muscle
    name: Muscle and its contraction
    remedy: |-
      Students think that the filaments or the A band shorten during contraction. Draw a sarcomere before and after, keeping both filaments the same length: only the I band and H zone narrow. Note that calcium binds troponin, while ATP binds myosin.
  - key: skeleton-and-joints
    name: Skeleton, joints and disorders
    remedy: |-
      Bone counts go wrong when girdles are put in the axial skeleton or pairs are counted as single bones. Build up 80 axial and 126 appendicular bones from their parts. Learn each joint type by moving the example on your own body.
note: |-
  ### Muscle

  A **sarcomere** lies between two Z lines. Thin filaments contain actin, tropomyosin and troponin; thick filaments contain myosin.

  Acetylcholine excites the fibre, and the sarcoplasmic reticulum releases calcium. Calcium binds **troponin**, exposing sites on actin. Myosin heads attach and pull the thin filaments inwards, and fresh ATP detaches them. The I band and H zone shorten, but the **A band keeps its length**. Red fibres are rich in myoglobin and mitochondria.

  ### Skeleton

  - **Axial (80):** skull 22, ear ossicles 6, hyoid 1, vertebral column 26, sternum 1 and ribs 24.
  - **Appendicular (126):** 30 in each limb, 4 in the pectoral girdle and 2 in the pelvic girdle.

  ### Joints

  Skull sutures are fibrous, and joints between vertebral bodies are cartilaginous. Synovial joints include ball and socket (shoulder), hinge (knee), pivot (atlas and axis), gliding (carpals) and saddle (thumb).
formulas:
  - key: sliding-filaments
    name: Sliding filaments
    expression: 'During contraction the I band and H zone shorten while the A band keeps its length.'
    note: 'Neither the thick nor the thin filaments change length.'
  - key: role-of-calcium
    name: Role of calcium
    expression: 'Calcium binds troponin and uncovers the myosin-binding sites on actin.'
    note: 'It is released from, and pumped back into, the sarcoplasmic reticulum.'
  - key: myosin-head
    name: Myosin head
    expression: 'The myosin head is an ATPase with binding sites for ATP and actin.'
    note: 'A cross bridge breaks when a new ATP binds.'
  - key: bone-count
    name: Bone count
    expression: 'The adult skeleton has 80 axial and 126 appendicular bones.'
    note: 'Each limb has 30 bones.'
  - key: ribs
    name: Ribs
    expression: 'There are seven pairs of true ribs, three of false ribs and two of floating ribs.'
    note: 'False (vertebrochondral) ribs join the cartilage of the seventh rib.'
  - key: disorders
    name: Disorders
    expression: 'Myasthenia gravis is autoimmune, tetany follows low calcium and gout is caused by uric acid crystals.'
    note: 'Reduced oestrogen is a common cause of osteoporosis.'
questions:
  - key: atlas-axis-joint
    topic: skeleton-and-joints
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which type of joint between the atlas and the axis lets the head turn from side to side?
    options:
      - 'Fibrous joint'
      - 'Hinge joint'
      - 'Pivot joint'
      - 'Saddle joint'
    answer: 'C'
    solution: |-
      The atlas rotates about a peg of the axis, forming a pivot joint. The thumb has a saddle joint, and the knee is a hinge.
  - key: calcium-target
    topic: muscle
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      What is the direct effect of the calcium ions released in a stimulated skeletal muscle fibre?
    options:
      - 'They bind troponin, uncovering sites on actin'
      - 'They bind tropomyosin, covering sites on actin'
      - 'They bind the Z line, shortening the actin chains'
      - 'They bind myosin, detaching its head from actin'
    answer: 'A'
    solution: |-
      Calcium binds a subunit of troponin. This shifts the regulatory proteins and exposes the myosin-binding sites on actin. It is ATP that detaches myosin.
  - key: endurance-fibres
    topic: muscle
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Compared with white muscle fibres, what do red fibres have?
    options:
      - 'Less myoglobin and more mitochondria'
      - 'More myoglobin and more mitochondria'
      - 'More myoglobin and fewer mitochondria'
      - 'Less myoglobin and fewer mitochondria'
    answer: 'B'
    solution: |-
      Red fibres are aerobic. They store oxygen on abundant myoglobin and use it in numerous mitochondria. White fibres depend more on anaerobic metabolism.
  - key: ninth-rib
    topic: skeleton-and-joints
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      How is the ninth pair of ribs attached at the front of the body?
    options:
      - 'By a ligament to the two clavicles'
      - 'Directly to the body of the sternum'
      - 'It has no attachment at the front'
      - 'By cartilage to the ribs above it'
    answer: 'D'
    solution: |-
      Pairs 8, 9 and 10 are vertebrochondral ribs, whose cartilages join that of the seventh rib. Only pairs 11 and 12 float freely.
  - key: match-movement-disorders
    topic: skeleton-and-joints
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each disorder with its usual cause.

      | Disorder | Cause |
      | --- | --- |
      | P. Myasthenia gravis | 1. Autoimmunity |
      | Q. Tetany | 2. Reduced oestrogen |
      | R. Gout | 3. Low calcium in body fluid |
      | S. Osteoporosis | 4. Uric acid crystals |
    options:
      - 'P-4, Q-2, R-1, S-3'
      - 'P-1, Q-2, R-4, S-3'
      - 'P-1, Q-3, R-4, S-2'
      - 'P-4, Q-3, R-1, S-2'
    answer: 'C'
    solution: |-
      Myasthenia gravis is an autoimmune attack on the neuromuscular junction. Low calcium causes the spasms of tetany, uric acid crystals inflame joints in gout, and reduced oestrogen promotes bone loss.
  - key: fibre-without-atp
    topic: muscle
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Read the assertion and the reason, and choose the correct option.

      **Assertion:** A contracting muscle fibre that runs out of ATP becomes stiff.

      **Reason:** A myosin head must bind a new ATP molecule to detach from actin.
    options:
      - 'Both are true, and the reason explains the assertion'
      - 'Both are true, but the reason does not explain the assertion'
      - 'The assertion is true, but the reason is false'
      - 'The assertion is false, but the reason is true'
    answer: 'A'
    solution: |-
      Without ATP, the cross bridges cannot break and the filaments stay locked together. This is why muscles stiffen after death.
  - key: count-one-side
    topic: skeleton-and-joints
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A model shows one complete upper limb with its half of the pectoral girdle, all the cervical vertebrae, the sternum and all the true ribs. How many bones does it have?
    options:
      - '47'
      - '53'
      - '54'
      - '64'
    answer: 'C'
    solution: |-
      The limb has 30 bones and its half of the girdle has 2 (clavicle and scapula). Add 7 cervical vertebrae, 1 sternum and 14 true ribs to get 54. Counting the seven pairs of ribs as seven bones gives 47.
  - key: sarcomere-geometry
    topic: muscle
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A relaxed sarcomere is 2500 nm long, with an A band of 1600 nm and an H zone of 500 nm. It shortens by 12%. Ignoring the thickness of the Z lines, what are the new widths of the H zone and of one complete I band, if the neighbouring sarcomeres shorten equally?
    options:
      - '200 nm and 600 nm'
      - '200 nm and 300 nm'
      - '440 nm and 792 nm'
      - '350 nm and 750 nm'
    answer: 'A'
    solution: |-
      The sarcomere shortens by 300 nm to 2200 nm. The two sets of thin filaments still span $2500-500=2000$ nm, so the H zone is 200 nm. The A band stays at 1600 nm, so a complete I band (two halves) is $2200-1600=600$ nm. Shrinking every band by 12% wrongly shortens the filaments.
